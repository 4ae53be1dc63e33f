import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Menu } from '@/components/shared';
import { Pressable } from '@/components/ui';
import { openPlayer } from '@/hooks/players/actions';

interface PlayerLinkProps {
  /** With none, as in a casual match, the children are only drawn. */
  clubId: string | null | undefined;
  /** One player, or a pair, of whom a press then asks which. */
  players: readonly { playerId: string | null; name: string }[];
  className?: string;
  children: ReactNode;
}

/** Makes a name, or the row that it stands in, lead to that player's page. */
export function PlayerLink({
  clubId,
  players,
  className = '',
  children,
}: PlayerLinkProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const items = players.flatMap(({ playerId, name }) =>
    clubId && playerId
      ? { label: name, icon: 'person' as const, onPress: () => openPlayer(clubId, playerId) }
      : [],
  );
  if (items.length === 0) return <View className={className}>{children}</View>;
  return (
    <>
      <Pressable
        role="link"
        onPress={() => (items.length > 1 ? setAsking(true) : items[0]?.onPress())}
        className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      >
        {children}
      </Pressable>
      {asking && <Menu open title="Whose page?" items={items} onClose={() => setAsking(false)} />}
    </>
  );
}
