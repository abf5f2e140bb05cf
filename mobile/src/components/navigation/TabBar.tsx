import { router, usePathname, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { permissionToOpen, tabs } from '@/constants/menus';
import { useShop } from '@/hooks/useShop';

const SELLING = '/checkout';

/** Starts a new history at `href`, as a tab does. */
export function switchTo(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Shown on lists, and hidden while selling or editing, where the screen's own button needs the room. */
export function TabBar() {
  const { t } = useTranslation();
  const { can } = useShop();
  const pathname = usePathname();
  if (pathname === SELLING || pathname.lastIndexOf('/') > 0) return null;
  const current = tabs.find(({ href }) => href === pathname)?.href ?? '/menu';

  return (
    <View role="tablist" className="h-[68px] flex-row justify-center border-t border-rule bg-background">
      {tabs
        .filter((tab) => can(permissionToOpen(tab)))
        .map(({ href, icon, label }) => (
          <Touchable
            key={href}
            role="tab"
            aria-selected={href === current}
            label={t(label)}
            onPress={() => href !== pathname && switchTo(href)}
            className="max-w-[160px] flex-1 items-center justify-center gap-0.5"
          >
            {href === SELLING ? (
              <View className="-mt-6 h-16 w-16 items-center justify-center rounded-full bg-primary">
                <Icon name={icon} size={26} tone="inverse" />
              </View>
            ) : (
              <>
                <Icon name={icon} size={22} tone={href === current ? 'foreground' : 'subtle'} />
                <Text
                  variant="tag"
                  tone={href === current ? 'foreground' : 'subtle'}
                  numberOfLines={1}
                  className="hidden md:flex"
                >
                  {t(label)}
                </Text>
                <View className={`mt-0.5 h-1 w-1 rounded-full ${href === current ? 'bg-foreground' : ''}`} />
              </>
            )}
          </Touchable>
        ))}
    </View>
  );
}
