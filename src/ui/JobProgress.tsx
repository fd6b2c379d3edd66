import { useKeepAwake } from 'expo-keep-awake';
import type { ComponentProps, ReactElement } from 'react';
import { ProgressBar } from './Status';

/** The progress of a long job. The screen stays on while it shows. */
export function JobProgress(bar: ComponentProps<typeof ProgressBar>): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar {...bar} />;
}
