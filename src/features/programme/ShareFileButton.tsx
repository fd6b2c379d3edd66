import Share from '@icons/share-2';
import type { ReactElement } from 'react';
import { encoded } from '@/files/streams';
import { giveFile } from '@/hooks/giveFile';
import { useGo } from '@/hooks/navigation';
import { useOneAtATime } from '@/hooks/useAction';
import { Button } from '@/ui/Button';

interface Props {
  label: string;
  /** The file's name is made of it. */
  title: string;
  text: () => string;
}

/** Hands over the file that the screen shows, and leaves the screen. */
export function ShareFileButton({ label, title, text }: Props): ReactElement {
  const go = useGo();
  const once = useOneAtATime();
  async function share(): Promise<void> {
    const left = await giveFile({ title, type: 'json', chunks: () => encoded([text()]) });
    if (left && go.isFocused()) go.goBack();
  }
  return <Button icon={Share} label={label} onPress={() => once(share)} testID="confirm" />;
}
