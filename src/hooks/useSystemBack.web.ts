import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Each says whether it kept the member on the screen. */
const keepers = new Set<() => boolean>();

// Listeners run in the order that they were added, so AppRoot loads this file before the router starts.
window.addEventListener('popstate', (event) => {
  if ([...keepers].some((keep) => keep())) event.stopImmediatePropagation();
});

/** A browser's Back can't be cancelled, so the entry that it left is put back before the router hears of it. */
export function useSystemBack(active: boolean, onBack: () => unknown): void {
  const navigation = useNavigation();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    let own: { state: unknown; href: string } | undefined;
    // On a screen that has just opened, the router has yet to write the address.
    const timer = setTimeout(() => (own = { state: history.state, href: location.href }));
    function keep(): boolean {
      if (!own || own.href === location.href || !navigation.isFocused()) return false;
      history.pushState(own.state, '', own.href);
      goBack();
      return true;
    }
    keepers.add(keep);
    return () => {
      clearTimeout(timer);
      keepers.delete(keep);
    };
  }, [active, navigation]);
}
