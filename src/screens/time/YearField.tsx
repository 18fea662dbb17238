import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { civilFromUtcMs, type TimeZoneChoice } from '@/astro/civil-time';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useKeypad } from '@/components/keypad-state';
import { setSimTime, simUtcMs } from '@/stores/time.store';

import { parseYear, shiftMonths } from './time-picking';

interface YearFieldProps {
  zone: TimeZoneChoice;
}

export function YearField({ zone }: YearFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function jump(): void {
    const year = parseYear(text);
    if ('cause' in year) return setError(year.cause);
    const utcMs = simUtcMs();
    setSimTime(shiftMonths(utcMs, 12 * (year.value - civilFromUtcMs(utcMs, zone).year), zone));
    Keyboard.dismiss();
    useKeypad.getState().target?.finish();
  }

  return (
    <>
      <Field
        label="Year"
        kind="decimal"
        placeholder="−3000 to 3000"
        value={text}
        error={error}
        onSubmitEditing={jump}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
      />
      <Button label="Go to year" variant="secondary" onPress={jump} />
    </>
  );
}
