import type { ReactElement, ReactNode } from 'react';
import { Inline, Sign } from '../Layout';
import { Figure, Fitted, Text } from '../Text';
import type { Colours } from '../theme';

/** A label and its figure on one line of a card. */
export function Fact({
  label,
  figure,
  colour,
  testID,
}: {
  label: string;
  figure: string;
  colour?: keyof Colours;
  testID?: string;
}): ReactElement {
  return (
    <Inline wrap apart gap="xs">
      <Text colour="muted">{label}</Text>
      <Figure colour={colour} testID={testID}>
        {figure}
      </Figure>
    </Inline>
  );
}

/** The figure that a screen is about, on its sign. */
export function SignFigure({
  label,
  figure,
  testID,
  children,
}: {
  label: string;
  figure: string;
  testID?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Sign gap="none">
      <Text type="label" colour="onSignMuted">
        {label}
      </Text>
      <Fitted type="display" colour="onSign" testID={testID}>
        {figure}
      </Fitted>
      {children}
    </Sign>
  );
}
