import { distinctName } from '@point-sale/core/access/names';
import type { User } from '@point-sale/core/access/schemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { roleLabels } from '@/constants/labels';
import { useLayout } from '@/hooks/useLayout';

/** Narrow enough that a phone shows part of a third tile, and so that there are more. */
const WIDTH_IN_ROW = 136;

function UserTile({ user, selected, onPress }: { user: User; selected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={user.displayName}
      onPress={onPress}
      className={`grow gap-1 border p-3 ${selected ? 'border-primary bg-primary' : 'border-rule'}`}
    >
      <Text variant="strong" tone={selected ? 'inverse' : 'foreground'} numberOfLines={2}>
        {user.displayName}
      </Text>
      <Text variant="tag" tone={selected ? 'inverse' : 'subtle'}>
        {t(roleLabels[user.role])}
      </Text>
    </Touchable>
  );
}

interface StaffTilesProps {
  staff: User[];
  chosen: User | undefined;
  onChoose: (userId: string) => void;
}

/** A grid, or one row that scrolls sideways where the grid would push the keypad off the screen. */
export function StaffTiles({ staff, chosen, onChoose }: StaffTilesProps) {
  const { t } = useTranslation();
  const { isShort, isTablet } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const inRow = chosen !== undefined && staff.length > (isTablet ? 3 : 2) * (isShort ? 1 : 2);
  const widthInGrid = staff.length === 3 || staff.length > 4 ? 'w-1/2 md:w-1/3' : 'w-1/2';
  const tiles = (
    <View
      role="radiogroup"
      aria-label={t('Who is at the till?')}
      className={`flex-row ${inRow ? '' : '-m-1 flex-wrap'}`}
    >
      {staff.map((user) => (
        <View
          key={user.id}
          className={`p-1 ${inRow ? '' : widthInGrid}`}
          style={inRow && { width: WIDTH_IN_ROW }}
        >
          <UserTile
            user={{ ...user, displayName: distinctName(user, staff) }}
            selected={user === chosen}
            onPress={() => onChoose(user.id)}
          />
        </View>
      ))}
    </View>
  );
  if (!inRow) return tiles;
  const revealChosen = () =>
    scroller.current?.scrollTo({
      x: Math.max(staff.indexOf(chosen) - 0.6, 0) * WIDTH_IN_ROW,
      animated: false,
    });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealChosen}
      className="-m-1 shrink-0 grow-0"
    >
      {tiles}
    </ScrollView>
  );
}
