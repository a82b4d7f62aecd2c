export { ChatScreen as default } from '../../../src/features/chat/screens/ChatScreen';
