// Package mediafile holds tiny media files for tests. generate.sh makes them.
package mediafile

import "embed"

//go:embed files
var files embed.FS

// Read returns the content of the named file, and panics when there is none.
func Read(fileName string) []byte {
	content, err := files.ReadFile("files/" + fileName)
	if err != nil {
		panic(err)
	}
	return content
}
