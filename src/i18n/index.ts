import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

interface StringTree {
  [key: string]: string | StringTree;
}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem | Key : Key;

type KeyOf<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? WithoutPlural<`${Key}`>
    : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type Translate<Tree> = (key: KeyOf<Tree>, values?: Record<string, unknown>) => string;

export interface Strings<Tree> {
  namespace: string;
  /** For code outside components. */
  t: Translate<Tree>;
}

/** Registers a feature's English text when its file is first imported, so the text travels with the feature's code. */
export function defineStrings<Tree extends StringTree>(namespace: string, english: Tree): Strings<Tree> {
  i18n.addResourceBundle('en', namespace, english);
  return { namespace, t: i18n.getFixedT(null, namespace) as Translate<Tree> };
}

export function useStrings<Tree>({ namespace }: Strings<Tree>): Translate<Tree> {
  return useTranslation(namespace).t as Translate<Tree>;
}
