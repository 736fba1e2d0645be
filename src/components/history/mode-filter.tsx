import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';
import { spacing } from '@/theme/themes';

import { ChipGroup } from '../forms/chip';
import { PILL_GAP } from '../primitives/pill';
import { type FilterControlProps, MODE_FILTER_OPTIONS } from '../sessions/session-options';

const CONTENT_STYLE = { gap: PILL_GAP, paddingHorizontal: spacing.page, paddingTop: 4 };

/** `children` come before the modes, in the same scrolling row. */
export function ModeFilter({ filter, onChange, children }: PropsWithChildren<FilterControlProps>) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={CONTENT_STYLE}
        >
            {children}
            <ChipGroup
                label={t('setup.mode')}
                options={MODE_FILTER_OPTIONS}
                selectedValue={filter.mode}
                onSelect={(mode) => onChange({ ...filter, mode })}
                background="surface"
                isWrapping={false}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
});
