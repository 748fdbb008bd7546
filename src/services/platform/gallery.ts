export interface Gallery {
  /** Returns the URI of a temporary copy of the chosen image, or null if the user cancels. */
  pickImage(): Promise<string | null>;
}
