import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Block, Printable, TableRow } from '@/files/document';
import { textWide } from '@/platform/font';
import { Card, Divider, Inline, Stack } from '@/ui/Layout';
import { Figure, Fitted, Heading, Text } from '@/ui/Text';

/** The last of a row's words and its first figure stand out. The others, such as a date and a balance, go under them. */
function Line({ cells, strong, wordColumns }: TableRow & { wordColumns: number }): ReactElement {
  const [title, ...details] = cells.slice(0, wordColumns).filter(Boolean).reverse();
  const [figure, ...others] = cells.slice(wordColumns).filter(Boolean);
  const small = (text: string): ReactElement => (
    <Figure key={text} type="caption" colour="muted">
      {text}
    </Figure>
  );
  return (
    <Inline wrap gap="xs">
      <Stack gap="none" style={styles.labels}>
        <Text type={strong ? 'strong' : 'body'}>{title}</Text>
        {details.map(small)}
      </Stack>
      <Stack gap="none" style={styles.figures}>
        <Figure colour={strong ? 'accent' : 'text'}>{figure}</Figure>
        {others.map(small)}
      </Stack>
    </Inline>
  );
}

function Part({ block }: { block: Block }): ReactNode {
  if ('rows' in block)
    return block.rows.map((row, place) => <Line key={place} {...row} wordColumns={block.wordColumns ?? 1} />);
  return (
    'figures' in block &&
    block.figures.map(({ label, value }) => (
      <Stack key={label} gap="none">
        <Text type="label" colour="muted">
          {label}
        </Text>
        <Fitted type="amount" colour="accent">
          {value}
        </Fitted>
      </Stack>
    ))
  );
}

/** The figures and tables of a receipt or statement, to read before it is shared or printed. */
export function DocumentCard({ document, testID }: { document: Printable; testID: string }): ReactElement {
  const { business, subtitle, blocks, footer } = document;
  return (
    <Card gap="s" testID={testID}>
      <Stack gap="none">
        <Heading>{business}</Heading>
        <Text type="caption" colour="muted">
          {subtitle}
        </Text>
      </Stack>
      {blocks.map((block, place) => (
        <Stack key={place} gap="s">
          <Divider />
          <Part block={block} />
        </Stack>
      ))}
      {!!footer && (
        <>
          <Divider />
          <Text colour="muted" align="center">
            {footer}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(110) },
  figures: { alignItems: 'flex-end', maxWidth: '100%' },
});
