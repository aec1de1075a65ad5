export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface DialogOptions<ActionId extends string> {
  title: string;
  message: string;
  /** At most two: an Android alert has three buttons, including the cancel button. */
  actions: readonly DialogAction<ActionId>[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to the ID of the selected action, or `null` if the user cancels or dismisses. */
  showDialog<ActionId extends string>(options: DialogOptions<ActionId>): Promise<ActionId | null>;
}
