package blob

import (
	"fmt"
	"io"
)

// seekableStream adds Seek to a response body. It opens another body only for a Read at another offset, so
// http.ServeContent can measure the size without a request.
type seekableStream struct {
	openAt     func(offset int64) (io.ReadCloser, error)
	size       int64
	offset     int64
	body       io.ReadCloser
	bodyOffset int64
}

func (s *seekableStream) Read(buffer []byte) (int, error) {
	if s.offset >= s.size {
		return 0, io.EOF
	}
	if s.offset != s.bodyOffset {
		body, err := s.openAt(s.offset)
		if err != nil {
			return 0, err
		}
		_ = s.body.Close() // The rest of the previous body is not needed.
		s.body, s.bodyOffset = body, s.offset
	}
	count, err := s.body.Read(buffer)
	s.offset += int64(count)
	s.bodyOffset = s.offset
	return count, err
}

func (s *seekableStream) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += s.offset
	case io.SeekEnd:
		offset += s.size
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to the negative offset %d", offset)
	}
	s.offset = offset
	return offset, nil
}

func (s *seekableStream) Close() error { return s.body.Close() }
