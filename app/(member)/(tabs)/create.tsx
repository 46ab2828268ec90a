import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Holds the Create button's place in the tab bar. */
export default function CreateRoute(): ReactElement {
  return <Redirect href="/plans/new" />;
}
