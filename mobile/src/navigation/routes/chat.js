import { useChatConnections } from '../../hooks/chat/useChatConnections';
import { ChatListScreen } from '../../screens/ChatListScreen';
import { ConversationScreen } from '../../screens/ConversationScreen';

export const tabs = [{ name: 'Chat', component: ChatListScreen }];

export const screens = [{ name: 'Conversation', component: ConversationScreen }];

export const effects = [useChatConnections];
