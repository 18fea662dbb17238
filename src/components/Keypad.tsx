import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { KEYPAD_CHARACTERS, useKeypad } from './keypad-state';
import { Label } from './Label';
import { Touchable } from './Touchable';
import { OVER_SKY_MAX_SCALE } from './typography';
import { useLandscape } from './use-landscape';

const MIN_KEY_PT = 44;
const PORTRAIT_COLUMNS = 7;

interface KeyProps {
  name: string;
  widthPt: number;
  onPress: () => void;
  children: ReactNode;
}

function Key({ name, widthPt, onPress, children }: KeyProps): ReactElement {
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={{ width: widthPt }}
      className="items-center justify-center rounded-control border-2 border-page bg-raised"
    >
      {children}
    </Touchable>
  );
}

/**
 * Stands in at night for the system's keyboard, which cannot be made red. The letters run in
 * alphabetical order, because ten keys in a row would be too narrow for a thumb.
 */
export function Keypad(): ReactElement | null {
  const target = useKeypad((state) => state.target);
  const { left, right, bottom } = useSafeAreaInsets();
  const roomPt = useWindowDimensions().width - left - right;
  const landscape = useLandscape();
  const [shifted, setShifted] = useState(false);
  if (!target) return null;

  const columns = landscape
    ? Math.min(2 * PORTRAIT_COLUMNS, Math.floor(roomPt / MIN_KEY_PT))
    : PORTRAIT_COLUMNS;
  const widthPt = Math.floor(roomPt / columns);
  const characters = KEYPAD_CHARACTERS[target.layout];
  const type = (character: string): void => {
    target.edit((text) => text + character);
    setShifted(false);
  };
  const erase = (): void => target.edit((text) => Array.from(text).slice(0, -1).join(''));

  return (
    <View
      testID="keypad"
      className="flex-row flex-wrap justify-center border-t border-line bg-page pt-1"
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
    >
      {Array.from(shifted ? characters.toUpperCase() : characters, (character, index) => (
        <Key
          key={index}
          name={character === ' ' ? 'Space' : character}
          widthPt={widthPt}
          onPress={() => type(character)}
        >
          {character === ' ' ? (
            <Icon name="keyboard-space" />
          ) : (
            <Label variant="title" maxScale={OVER_SKY_MAX_SCALE}>
              {character}
            </Label>
          )}
        </Key>
      ))}
      {target.layout === 'text' && (
        <Key name="Shift" widthPt={widthPt} onPress={() => setShifted(!shifted)}>
          <Icon name={shifted ? 'arrow-up-bold' : 'arrow-up-bold-outline'} />
        </Key>
      )}
      <Key name="Backspace" widthPt={widthPt} onPress={erase}>
        <Icon name="backspace-outline" />
      </Key>
      <Key name="Hide keys" widthPt={widthPt} onPress={target.finish}>
        <Icon name="keyboard-close" />
      </Key>
    </View>
  );
}
