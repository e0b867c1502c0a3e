// moment ships no type declarations for its locale files.
declare module 'moment/locale/bn-bd';
