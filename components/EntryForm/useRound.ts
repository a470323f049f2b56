import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { stopRoute } from '@/components/Round/stopRoute';
import type { StackProps } from '@/components/routes';
import { showToast } from '@/components/ui/toasts';
import { useGaugebook } from '@/context/GaugebookContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { nextStop, roundProgress, stopAt, type RoundProgress, type Stop } from '@/db/rounds';
import type { Asset } from '@/models/asset';
import { assetOf } from '@/models/form';

import { useOpenForm } from './FormContext';

const NO_BREAK_SPACE = '\u00a0';

interface RoundWalk {
  /** Such as "stop 23 of 60". */
  stopLabel(): Promise<string | undefined>;
  /** Opens the next stop still to do, or goes back once there is none. */
  moveOn(): Promise<void>;
  /** Keeps what was typed here as a draft. Throws if the asset is not on the round. */
  jumpTo(asset: Asset): Promise<void>;
  /** Opens a new entry at this stop. */
  startAfresh(): Promise<void>;
}

/** Null where the form was not opened as a stop of a round. */
export function useRound(): RoundWalk | null {
  const navigation = useNavigation<StackProps<'EntryForm'>['navigation']>();
  const { clock } = useGaugebook();
  const { db } = useWorkspace();
  const { editor, params } = useOpenForm();

  return useMemo(() => {
    const { application } = editor;
    const round = application.rounds.find(({ name }) => name === params.round);
    if (!round) return null;
    const assetId = assetOf(application, editor.values)?.id;
    const isHere = ({ asset }: Stop): boolean => asset.id === assetId;
    const readProgress = (): Promise<RoundProgress> =>
      db.read((sql) => roundProgress(sql, application.id, round, clock.now()));
    const open = (stop: Stop): void =>
      navigation.replaceParams(stopRoute(application.id, round.name, stop));

    return {
      async stopLabel() {
        const { stops } = await readProgress();
        const stop = stops.find(isHere);
        return stop && ['stop', stop.position, 'of', stops.length].join(NO_BREAK_SPACE);
      },
      async moveOn() {
        const stop = nextStop(await readProgress(), assetId);
        if (stop) return open(stop);
        showToast({ title: 'Round complete', detail: round.name });
        navigation.goBack();
      },
      async startAfresh() {
        await editor.flush();
        const stop = (await readProgress()).stops.find(isHere);
        if (stop) open({ ...stop, entry: null });
      },
      async jumpTo(asset) {
        await editor.flush();
        open(stopAt(await readProgress(), asset));
      },
    };
  }, [clock, db, editor, navigation, params.round]);
}

/** Read once, and not after every autosave: a stop's place in its round does not move. */
export function useStopLabel(): string | undefined {
  const round = useRound();
  const [label, setLabel] = useState<string>();
  useEffect(() => {
    round?.stopLabel().then(setLabel, () => setLabel(undefined));
  }, [round]);
  return label;
}
