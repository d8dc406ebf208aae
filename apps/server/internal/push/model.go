package push

// Models lists the tables of this package.
var Models = []any{}
