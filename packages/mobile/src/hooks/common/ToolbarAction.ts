// An action with the label and icon that a toolbar draws for it.
import type { LucideIcon } from 'lucide-react-native';

export interface ToolbarAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
}
