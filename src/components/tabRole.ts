import { Platform } from 'react-native';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
