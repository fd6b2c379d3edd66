import type { ReactElement } from 'react';
import { create } from 'zustand';
import type { Progress } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import { JobProgress } from '@/ui/JobProgress';
import { ask, useOverlays } from '@/ui/overlays/overlays';

/** A job that ends sooner than this shows nothing. */
const QUIET_MS = 250;

const useDone = create(() => ({ done: 0 }));

function JobBar({ title }: { title: string }): ReactElement {
  return <JobProgress percent={useDone(({ done }) => done) * 100} label={title} testID="job-progress" />;
}

/** Shows a job's progress with a way to stop it. Once stopped, its next report throws. */
export async function longJob<Result>(
  title: string,
  work: (report: Progress) => Promise<Result>,
): Promise<Result> {
  let [slow, stopped] = [false, false];
  const content = <JobBar title={title} />;
  function show(): void {
    if (useOverlays.getState().dialog) return;
    // A question from the job closes the bar too, but takes its place. The bar returns with the next report.
    void ask({ title, content, options: [] }).then(() => (stopped = !useOverlays.getState().dialog));
  }
  useDone.setState({ done: 0 });
  const timer = setTimeout(() => {
    slow = true;
    show();
  }, QUIET_MS);
  try {
    return await work((done) => {
      if (stopped) throw new ValidationError('stopped');
      if (slow) show();
      if (Math.abs(done - useDone.getState().done) >= 0.01) useDone.setState({ done });
    });
  } finally {
    clearTimeout(timer);
    const { dialog } = useOverlays.getState();
    if (dialog?.content === content) dialog.answer(null);
  }
}
