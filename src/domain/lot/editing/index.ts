export * from './angleReadings';
export * from './courseEdits';
export * from './courseEntry';
export * from './editorState';
export * from './hardwareKeys';
export * from './keypad';
export * from './keypadSession';
export * from './pendingCourse';
