import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { useKeypad } from './keypad-state';
import { Label } from './Label';
import { erase, insert } from './text-edit';
import { Touchable } from './Touchable';
import { useHardwareBack } from './use-hardware-back';
import { useLandscape } from './use-landscape';

const MIN_KEY_PT = 44;
/** The largest letter that fits the smallest key. */
const KEY_MAX_SCALE = 1.4;
const PORTRAIT_COLUMNS = 7;

/** Every layout ends with these, so that a thumb finds them in the same place. */
const NUMBER_CHARACTERS = '1234567890.-';
/** With Shift for text, each fills whole rows of seven. */
const OTHER_CHARACTERS = { text: 'abcdefghijklmnopqrstuvwxyz ', coordinate: "NSEW°' ", number: '' };

interface KeyProps {
  name: string;
  widthPt: number;
  onPress: () => void;
  children: ReactNode;
}

function Key({ name, widthPt, onPress, children }: KeyProps): ReactElement {
  return (
    <Touchable aria-label={name} onPress={onPress} style={{ width: widthPt }} className="p-0.5">
      <View className="grow items-center justify-center rounded-control border border-edge bg-raised">
        {children}
      </View>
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
  useHardwareBack(target?.finish);
  if (!target) return null;

  const columns = landscape
    ? Math.min(2 * PORTRAIT_COLUMNS, Math.floor(roomPt / MIN_KEY_PT))
    : PORTRAIT_COLUMNS;
  const widthPt = Math.floor(roomPt / columns);
  const others = OTHER_CHARACTERS[target.layout];

  const keysOf = (characters: string): ReactElement[] =>
    Array.from(characters, (character, index) => (
      <Key
        key={index}
        name={character === ' ' ? 'Space' : character}
        widthPt={widthPt}
        onPress={() => {
          target.edit(insert(character));
          setShifted(false);
        }}
      >
        {character === ' ' ? (
          <Icon name="keyboard-space" />
        ) : (
          <Label variant="title" maxScale={KEY_MAX_SCALE}>
            {character}
          </Label>
        )}
      </Key>
    ));

  return (
    <View
      testID="keypad"
      className="border-t border-line bg-page pt-1"
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
    >
      <View className="flex-row flex-wrap justify-center">
        {keysOf(shifted ? others.toUpperCase() : others)}
        {target.layout === 'text' && (
          <Key name="Shift" widthPt={widthPt} onPress={() => setShifted(!shifted)}>
            <Icon name={shifted ? 'arrow-up-bold' : 'arrow-up-bold-outline'} />
          </Key>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center">
        {keysOf(NUMBER_CHARACTERS)}
        <Key name="Backspace" widthPt={widthPt} onPress={() => target.edit(erase)}>
          <Icon name="backspace-outline" />
        </Key>
        <Key name="Hide keys" widthPt={widthPt} onPress={target.finish}>
          <Icon name="keyboard-close" />
        </Key>
      </View>
    </View>
  );
}
