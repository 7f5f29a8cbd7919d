import { useEffect } from 'react';
import { runChatConnections } from '../../services/chat';

export const useChatConnections = () => useEffect(runChatConnections, []);
