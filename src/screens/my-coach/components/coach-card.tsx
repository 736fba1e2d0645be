import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { UnlinkSheet } from '@/components/coaching/unlink-sheet';
import { Avatar } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import type { CoachLink } from '@/domain';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';

export function CoachCard({ link }: { link: CoachLink }) {
    const { isOpen, openSheet, closeSheet } = useSheet();
    return (
        <Card style={styles.card}>
            <Row>
                <Avatar name={link.coachDisplayName} tone="accent" />
                <Fill>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {link.coachDisplayName}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        {t('myCoach.access')}
                    </Text>
                </Fill>
                <Button
                    title={t('myCoach.unlink')}
                    variant="secondary"
                    isCompact
                    onPress={openSheet}
                />
            </Row>
            {isOpen && (
                <UnlinkSheet
                    linkId={link.id}
                    name={link.coachDisplayName}
                    message={t('myCoach.unlinkMessage')}
                    onClose={closeSheet}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 16 },
});
