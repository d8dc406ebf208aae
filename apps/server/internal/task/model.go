package task

// Models lists the tables of this package.
var Models = []any{}
