// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { catalogue } from "./catalogue";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

export function initializeTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: "en",
    resources: { en: { translation: catalogue } },
    initAsync: false,
    // React renders the result as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
