import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../Layout';
import { Scroll } from '../Scroll';
import { space } from '../theme';
import { OverlayHost } from './OverlayHost';
import { useEarlierNotice, useIsFront } from './overlays';
import { Panel, type PanelProps } from './Panel';

/** A small form or picker over the screen; render it only while it is open. A `tall` one scrolls by itself. */
export function Sheet({ children, footer, ...panel }: PanelProps & { footer?: ReactNode }): ReactElement {
  const front = useIsFront(true);
  const earlier = useEarlierNotice();
  return (
    <Panel {...panel}>
      {panel.tall ? children : <Scroll>{children}</Scroll>}
      {front && <OverlayHost except={earlier} />}
      {footer && (
        <Stack gap="s" style={{ padding: space.l, paddingTop: space.s }}>
          {footer}
        </Stack>
      )}
    </Panel>
  );
}
