import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Text } from '@/components/ui';

// A letter with its marks, a flag, or an emoji with its joined parts. Hermes has no Intl.Segmenter.
const FIRST_CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[\p{L}\p{N}\p{So}](?:\u200D.|[\p{M}\p{Sk}])*/u;

export function initialsOf(name: string): string {
  const words = name.split(/\s+/).filter((word) => !word.startsWith('('));
  const initials = words.flatMap((word) => FIRST_CHARACTER.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || '?';
}

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** Grey, for someone who is busy or absent. */
  muted?: boolean;
}

/** Decoration: the name always stands beside it. */
export function Avatar({ name, url, size = 40, muted = false }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${muted ? 'bg-chip' : 'bg-primary-soft'}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        className={muted ? 'text-chip-ink' : 'text-primary-dark'}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {initialsOf(name)}
      </Text>
      {url ? <Image source={{ uri: url }} className="absolute inset-0" /> : null}
    </View>
  );
}
