import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { accountStrings } from './en/account';
import { adviceStrings } from './en/advice';
import { ballStrings } from './en/ball';
import { coachingStrings } from './en/coaching';
import { commonStrings } from './en/common';
import { practiceStrings } from './en/practice';
import { reviewStrings } from './en/review';

const translation = {
    ...accountStrings,
    ...adviceStrings,
    ...ballStrings,
    ...coachingStrings,
    ...commonStrings,
    ...practiceStrings,
    ...reviewStrings,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof translation };
    }
}

const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React renders strings as text, so escaped values would display as HTML entities.
    interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT(null, 'translation');
