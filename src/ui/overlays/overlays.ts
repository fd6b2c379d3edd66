import Check from '@icons/check';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { createContext, useEffect, useId, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import type { ButtonKind } from '../Button';
import type { IconShape } from '../pictures/Icon';
import type { Look } from '../pictures/Picture';
import { tappedSince } from '../userIdle';

export interface Option<Value> {
  value: Value;
  label: string;
  kind?: ButtonKind;
  icon?: IconShape;
  testID?: string;
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  look?: Look;
  content?: ReactNode;
  options: readonly Option<Value>[];
  /** The label of the button that answers nothing; Cancel unless given. */
  dismiss?: string;
}

export interface Notice {
  text: string;
  /** Something to look into, though the action went through. */
  warning?: string;
  failed?: boolean;
  /** A long job is so far along, from 0 to 1. */
  progress?: number;
  /** It tells of an action, so it stays on the screen which that action led to. */
  local?: boolean;
  /** Reads it aloud. */
  listen?: () => void;
  action?: { label: string; icon?: IconShape; testID?: string; onPress: () => unknown };
}

interface Overlays {
  dialog: (Dialog<unknown> & { answer: (value: unknown) => void }) | null;
  notice: Notice | null;
  /** The screens and sheets that can show them, the front one last. */
  hosts: string[];
  /** The screen in front. */
  screen: { id: string; isForm: boolean } | null;
  /** The screen that the notice belongs to, and when it came, for as long as it may follow its action to one more. */
  noticeAt: { screen: Overlays['screen']; since: number | null };
}

/** True behind the lock, where a sheet, which stands outside its screen, must not show either. */
export const Hidden = createContext(false);

export const useOverlays = create<Overlays>(() => ({
  dialog: null,
  notice: null,
  hosts: [],
  screen: null,
  noticeAt: { screen: null, since: null },
}));

/** Asks in a sheet of our own, since `Alert` does nothing in a browser. Gives null if the user backs out. */
export function ask<Value>(dialog: Dialog<Value>): Promise<Value | null> {
  useOverlays.getState().dialog?.answer(null);
  return new Promise((resolve) => {
    function answer(value: unknown): void {
      useOverlays.setState({ dialog: null });
      resolve(value as Value | null);
    }
    useOverlays.setState({ dialog: { ...dialog, answer } });
  });
}

export async function confirm({
  label,
  danger,
  icon = danger ? TriangleAlert : Check,
  ...dialog
}: Omit<Dialog<never>, 'options'> & { label: string; danger?: boolean; icon?: IconShape }): Promise<boolean> {
  return (
    (await ask({
      ...dialog,
      options: [{ value: true, label, icon, kind: danger ? 'out' : 'main', testID: 'confirm' }],
    })) ?? false
  );
}

/** Says what happened, above the main action of whichever screen is in front. */
export function notify(notice: Notice | null): void {
  useOverlays.setState(({ screen }) => ({ notice, noticeAt: { screen, since: performance.now() } }));
}

/** Says which screen is in front. A form hands its notice on to the screen behind it; any other tap that leads away does not. */
export function useFrontScreen(focused: boolean, isForm: boolean): void {
  const id = useId();
  useEffect(() => {
    if (!focused) return;
    useOverlays.setState(({ noticeAt }) => {
      const screen = { id, isForm };
      const follows = noticeAt.since !== null && (noticeAt.screen?.isForm || !tappedSince(noticeAt.since));
      return { screen, noticeAt: { screen: follows ? screen : noticeAt.screen, since: null } };
    });
  }, [focused, id, isForm]);
}

/** The notice that was up when a form or sheet opened. Its Undo would there be taken for the form's Cancel. */
export function useEarlierNotice(): Notice | null {
  return useState(() => useOverlays.getState().notice)[0];
}

/** iOS shows a sheet only from the screen or sheet that is in front, so that one hosts the overlays. */
export function useIsFront(active: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!active) return undefined;
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [active, id]);
  return useOverlays(({ hosts }) => hosts[hosts.length - 1] === id);
}
