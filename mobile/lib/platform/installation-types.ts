export interface Installation {
  isInstalled: boolean;
  /** Safari clears the storage of a site that goes unused for a week, and gives the installed app one of its own. */
  isSafari: boolean;
  /** Set while the browser offers to install the app. */
  install?(): void;
}
