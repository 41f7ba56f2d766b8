import { Share } from 'react-native';

/** A phone hands the text to its share sheet. */
export function saveFile(name: string, _type: string, text: string): void {
  void Share.share({ title: name, message: text }, { subject: name });
}
