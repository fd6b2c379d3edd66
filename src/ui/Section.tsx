import type { ReactElement, ReactNode } from 'react';
import { Card, Stack } from './Layout';
import { Heading } from './Text';

/** A heading over a panel of rows; with `padded`, over a panel of anything. */
export function Section({
  title,
  padded,
  children,
}: {
  title: string;
  padded?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="s">
      <Heading type="strong">{title}</Heading>
      <Card flush={!padded}>{children}</Card>
    </Stack>
  );
}
