import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { useUnreadCount } from '../../hooks/account/notifications';
import { useOpen } from '../../hooks/screen/navigation';
import { IconButton } from '../ui';

export function Bell() {
  const open = useOpen();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      onPress={() => open('Inbox')}
    >
      {unread > 0 && (
        <Badge size={18} allowFontScaling={false} style={styles.badge}>
          {unread > 9 ? '9+' : unread}
        </Badge>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
  },
});
