import CircleAlert from '@icons/circle-exclamation-point';
import type { ReactElement, ReactNode } from 'react';
import { textWide } from '@/platform/font';
import { Inline } from '../Layout';
import { Icon } from '../pictures/Icon';
import { Revealed } from '../Scroll';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';

/** What a form gives to each of its fields. */
export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  testID?: string;
}

export interface Labelled {
  label: string;
  hint?: string;
  /** Shares a wrapping `Inline` with other fields. */
  grow?: boolean;
}

export function FieldError({ error, testID }: { error?: string; testID?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <Inline role="alert" gap="xs">
      <Icon shape={CircleAlert} colour="out" size={18} />
      <Text type="label" colour="out" testID={testID && `${testID}-error`}>
        {error}
      </Text>
    </Inline>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  grow,
  error,
  testID,
  children,
}: Labelled & { error?: string; testID?: string; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <Revealed on={error} style={[styles.field, grow && styles.grow]}>
      <Text type="label" colour="muted">
        {label}
      </Text>
      {children}
      <FieldError error={error} testID={testID} />
      {!error && !!hint && (
        <Text type="caption" colour="muted">
          {hint}
        </Text>
      )}
    </Revealed>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  field: { gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(130), alignSelf: 'flex-start' },
  box: {
    minHeight: 50,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.surface,
  },
  wrong: { borderColor: colours.out, borderWidth: 2 },
  inside: { flexDirection: 'row', alignItems: 'center', gap: space.s },
}));
