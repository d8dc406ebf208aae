/** A person's name and a title of 60 characters each. */
export const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith';
export const LONG_TITLE = 'Windows, entrances and front tables for the spring campaigns';
