import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadTotal } from '@/api/chat';
import { CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, fonts, radius, size } from '@/theme';

const BAR_HEIGHT = 60;

function tabIcon(selected: IconName, idle: IconName, count = 0): (state: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <>
        <Icon name={focused ? selected : idle} size={24} color={focused ? 'accent' : 'secondary'} />
        <CountBadge count={count} style={styles.badge} />
      </>
    );
  };
}

function CreateButton(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <View style={styles.slot}>
      <Tappable
        role="tab"
        aria-selected={false}
        aria-label={t('tabs.create')}
        onPress={() => router.push('/plans/new')}
        style={styles.create}
      >
        <Icon name="add" size={28} color="white" />
      </Tappable>
    </View>
  );
}

/** A tab is a file in `app/(member)/(tabs)/` and a line here. */
export function MainTabs(): ReactElement {
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const unread = useUnreadTotal();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="discover"
        options={{ title: t('tabs.discover'), tabBarIcon: tabIcon('compass', 'compass-outline') }}
      />
      <Tabs.Screen
        name="chats"
        options={{
          title: t('tabs.chats'),
          tabBarIcon: tabIcon('chatbubbles', 'chatbubbles-outline', unread),
          tabBarAccessibilityLabel: unread
            ? t('withCount', { label: t('tabs.chats'), count: unread })
            : t('tabs.chats'),
        }}
      />
      <Tabs.Screen name="create" options={{ tabBarButton: () => <CreateButton /> }} />
      <Tabs.Screen name="today" options={{ title: t('tabs.today'), tabBarIcon: tabIcon('sunny', 'sunny-outline') }} />
      <Tabs.Screen name="me" options={{ title: t('tabs.me'), tabBarIcon: tabIcon('person', 'person-outline') }} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.column, alignSelf: 'center', elevation: 0 },
  label: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: { position: 'absolute', top: -5, left: 18, minWidth: 24, borderWidth: 2, borderColor: colors.white },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  create: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
