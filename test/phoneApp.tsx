import { getDocumentAsync } from 'expo-document-picker';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { switchBook } from '@/hooks/bookName';
import { deviceTranslator, useTranslatorStore } from '@/i18n/useTranslator';
import { App } from '@/shell/App';
import { open } from '@/hooks/opening';
import { eraseBook } from '@/store/backup/erase';
import { useOverlays } from '@/ui/overlays/overlays';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Driver } from './driver';
import { disk } from './expoFileSystem';
import { stored } from './keyValueStore';
import { system } from './phoneSystem';

configure({ asyncUtilTimeout: 30_000 });

const settle = () => act(() => system.wait(20));
const TIMERS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'performance',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

/** The whole app under a phone preset, freshly installed. */
export class PhoneApp extends Driver {
  constructor(private readonly locale = 'en-US') {
    super();
  }

  async open(today = '2026-03-31') {
    const [languageCode, regionCode = null] = this.locale.split('-');
    jest.mocked(getLocales).mockReturnValue([{ languageCode, regionCode }]);
    // Only the date is set. The testing library takes a mocked setTimeout for fake timers, so those stay real.
    jest.useFakeTimers({ now: new Date(`${today}T12:00:00`), doNotFake: TIMERS });
    system.become('active');
    await eraseBook(await open('book'));
    stored.clear();
    disk.clear();
    switchBook('book');
    useOverlays.setState({ dialog: null });
    useTranslatorStore.setState({ translator: deviceTranslator() });
    render(<App />);
    await settle();
  }

  /** A sheet is rendered after its screen. */
  private async find(testId: string) {
    const found = await screen.findAllByTestId(testId);
    return /^(confirm|delete|save)/.test(testId) ? found.at(-1) : found[0];
  }

  protected async press(testId: string) {
    fireEvent.press(await this.find(testId));
    await settle();
  }

  protected async pressText(text: string) {
    await settle();
    fireEvent.press((await screen.findAllByText(text)).at(-1));
    await settle();
  }

  protected async firstCalendarDay() {
    return (await screen.findAllByTestId(/^day-\d/))[0].props.testID.slice(4);
  }

  async fill(fields: Record<string, string | number>) {
    for (const [testId, value] of Object.entries(fields))
      fireEvent.changeText(await this.find(testId), String(value));
    await settle();
  }

  async shows(figures: Record<string, string | RegExp>) {
    for (const [testId, text] of Object.entries(figures))
      await waitFor(() => expect(screen.getAllByTestId(testId)[0]).toHaveTextContent(text));
  }

  async holds(field: string, value: string) {
    await waitFor(() => expect(screen.getByTestId(field)).toHaveDisplayValue(value));
  }

  async sees(text: string) {
    await screen.findAllByText(text, { exact: false });
  }

  async counts(testId: string, count: number) {
    await waitFor(() => expect(screen.queryAllByTestId(testId).length).toBe(count));
  }

  async takeFile(testId: string) {
    jest.mocked(shareAsync).mockClear();
    await this.tap(testId);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return disk.get(jest.mocked(shareAsync).mock.calls[0][0])!;
  }

  async giveFile(testId: string, content: Buffer | string, name = 'file.bin') {
    jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
      const copy =
        Platform.OS === 'android' ? 'file:///expo-go/DocumentPicker/1' : 'file:///cache/DocumentPicker/1';
      const uri = copyToCacheDirectory ? copy : 'content://downloads/1';
      disk.set(uri, Buffer.from(content));
      return { canceled: false, assets: [{ uri, name }] };
    });
    await this.tap(testId);
  }

  /** Under these presets every network call throws, from the start. */
  async goOffline() {
    expect(() => fetch('')).toThrow('no network');
  }

  async become(state: 'background' | 'inactive' | 'active') {
    await act(async () => system.become(state));
  }

  /** Android's Back button goes to the sheet in front, or else to the app's handlers. Gives false if it would leave the app. */
  async pressBack() {
    const front = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible !== false);
    let handled = true;
    await act(async () => (front ? front.props.onRequestClose() : (handled = system.pressBack())));
    await settle();
    return handled;
  }
}
