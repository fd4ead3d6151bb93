import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/account/notifications';
import { colors, radius, space } from '../../theme';
import { IconButton, Text } from '../ui';

export function Bell() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="meta" color="onInk" center allowFontScaling={false} style={styles.count}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11, lineHeight: 18, fontWeight: '700' },
});
