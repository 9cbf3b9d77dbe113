// An action with the label and icon that a toolbar or a menu draws for it.
import type { LucideIcon } from 'lucide-react-native';

export interface ToolbarAction {
  label: string;
  icon: LucideIcon;
  /** Shown under the label in a menu. */
  description?: string;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
}

/** A toolbar button that opens a menu of `actions`. */
export interface ToolbarMenu extends Omit<ToolbarAction, 'onPress'> {
  actions: ToolbarAction[];
}

export type ToolbarItem = ToolbarAction | ToolbarMenu;
