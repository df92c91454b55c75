export { ChatHost } from '@/components/chat/ChatHost';
export { ConversationScreen as Conversation } from '../shared/ConversationScreen';
export { InterviewsScreen as Interviews } from '../shared/InterviewsScreen';
export { MessagesScreen as Messages } from '../shared/MessagesScreen';
export { QuickRepliesScreen as QuickReplies } from '../shared/QuickRepliesScreen';
