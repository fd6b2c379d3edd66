import Check from '@icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Strip } from '../Chip';
import { Inline } from '../Layout';
import { Icon, type IconShape } from '../pictures/Icon';
import { Row, type RowProps } from '../Row';
import { radius, themedStyles } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type Bound, type Labelled } from './Field';

interface Props<Value extends string> extends Omit<Bound<Value>, 'value'>, Labelled {
  value: Value | null;
  options: readonly { value: Value; label: string; icon?: IconShape }[];
}

/** One of a few options, all in view. Each has the test id `<testID>-<value>`. */
export function Choice<Value extends string>({
  value,
  onChange,
  options,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <Inline wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            testID={field.testID && `${field.testID}-${option.value}`}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Inline>
    </Field>
  );
}

/** The same in one line that scrolls sideways, where a form has no room for a label. */
export function ChoiceStrip<Value extends string>({
  value,
  onChange,
  options,
  label,
  testID,
}: Omit<Props<Value>, 'error'>): ReactElement {
  return (
    <Strip>
      <Inline role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            maxFontSizeMultiplier={1.3}
            onPress={() => onChange(option.value)}
            testID={testID && `${testID}-${option.value}`}
          />
        ))}
      </Inline>
    </Strip>
  );
}

/** A row that is a switch. */
export function Toggle({
  value,
  onChange,
  testID,
  title,
  detail,
  look,
}: Bound<boolean> & Pick<RowProps, 'title' | 'detail' | 'look'>): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob}>{value && <Icon shape={Check} colour="accent" size={16} />}</View>
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} testID={testID}>
      <Row title={title} detail={detail} look={look} end={track} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.edge },
  on: { backgroundColor: colours.accent, alignItems: 'flex-end' },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
