import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';

export const TASK_ICONS = { call: Phone, sms: MessageSquare, email: Mail };
