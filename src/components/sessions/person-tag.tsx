import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pill } from '../primitives/pill';

/** Names the other person in a coach-run session. */
export function PersonTag({ text }: { text: string }) {
    return (
        <View style={styles.tag}>
            <Pill icon="users" title={text} background="surface" />
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { alignSelf: 'flex-start', maxWidth: '100%' },
});
