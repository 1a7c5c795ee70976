import type { ReactNode } from 'react';
import { sizes, type Tone } from '../../constants/theme';
import { Text } from './Text';
import { TintedCircle } from './TintedCircle';

interface AvatarProps {
  name: string;
  size?: number;
}

const AVATAR_TONES: Tone[] = ['info', 'success', 'violet', 'pending', 'teal', 'pink'];

function getInitials(name: string): string {
  // An abbreviation after the name repeats its first letter: "Ikeja (IKEDC)" would give "II".
  const mainName = name.normalize('NFC').replace(/ \(.*\)$/, '');
  const words = mainName.match(/[^\s()&.,+-]+/g) ?? [];
  const letters = words.length === 1 ? [...words.join('')] : words.map(([letter]) => letter);
  return letters.slice(0, 2).join('').toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

/** The initials of a person, bank or biller. A name always gets the same tint. */
export function Avatar({ name, size = sizes.rowIcon }: AvatarProps): ReactNode {
  const tone = selectTone(name);
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        variant="section"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}
