import { type ReactElement, useState } from 'react';

import { civilFromUtcMs, type TimeZoneChoice } from '@/astro/civil-time';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { hideKeys } from '@/components/keypad-state';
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
    hideKeys();
  }

  return (
    <Field
      label="Year, −3000 to 3000"
      kind="decimal"
      value={text}
      error={error}
      onSubmitEditing={jump}
      onChangeText={(typed) => {
        setText(typed);
        setError(null);
      }}
      trailing={
        <Button label="Go" variant="secondary" className="min-w-16 self-stretch" onPress={jump} />
      }
    />
  );
}
