package gallery

// Models lists the tables of this package.
var Models = []any{}
