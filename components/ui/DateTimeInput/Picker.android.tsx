import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { showProblem } from '../toasts';
import { useAction } from '../useAction';
import { PickerButton } from './PickerButton';
import type { PickerProps } from './types';

function ask(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no dialog for both, so it asks for the date and then the time. */
export function Picker(props: PickerProps): ReactNode {
  const { run } = useAction(async (startAt: Date) => {
    const day = await ask('date', startAt);
    const moment = day && (await ask('time', day));
    if (moment) props.onPick(moment);
  }, showProblem);

  return <PickerButton {...props} onOpen={run} />;
}
