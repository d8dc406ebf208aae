package realtime

import (
	"encoding/json"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"awning/internal/access"
)

const (
	maxFrameBytes = 64 << 10
	// maxQueuedBytes bounds what a client that stopped reading can cost. It then catches up over HTTP.
	maxQueuedBytes = 4 << 20
	writeTimeout   = 20 * time.Second
	pingInterval   = 40 * time.Second
	readTimeout    = 100 * time.Second

	// CloseAccessEnded is the close code after sign-out or removal.
	CloseAccessEnded = 4001
)

// socket is one client connection. At most one goroutine writes, and it runs only while frames are queued.
type socket struct {
	connection *websocket.Conn
	principal  access.Principal

	mutex       sync.Mutex
	queue       []json.RawMessage
	queuedBytes int
	isWriting   bool
	isStopped   bool
}

// send queues frame without blocking, and closes the socket when its queue is full.
func (s *socket) send(frame json.RawMessage) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isStopped {
		return
	}
	if s.queuedBytes+len(frame) > maxQueuedBytes {
		// A later, smaller frame must not follow the dropped one.
		s.isStopped = true
		s.close()
		return
	}
	s.queue = append(s.queue, frame)
	s.queuedBytes += len(frame)
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueuedFrames()
	}
}

// stopSending discards the queued frames and every later one.
func (s *socket) stopSending() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queue, s.queuedBytes, s.isStopped = nil, 0, true
}

func (s *socket) writeQueuedFrames() {
	for frame := s.dequeueFrame(); frame != nil; frame = s.dequeueFrame() {
		_ = s.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err := s.connection.WriteMessage(websocket.TextMessage, frame); err != nil {
			s.close()
			return
		}
	}
}

// dequeueFrame returns nil, and ends the writer's run, when the queue is empty.
func (s *socket) dequeueFrame() json.RawMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == 0 {
		s.queue, s.isWriting = nil, false
		return nil
	}
	frame := s.queue[0]
	s.queue = s.queue[1:]
	s.queuedBytes -= len(frame)
	return frame
}

// readFrames calls handle for each frame, in order, until the connection fails or goes silent.
func (s *socket) readFrames(handle func(frame []byte)) {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetReadLimit(maxFrameBytes)
	s.connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, frame, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		handle(frame)
	}
}

// ping asks for a pong. A failure needs no handling, because the read deadline then ends the socket.
func (s *socket) ping() {
	_ = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

func (s *socket) closeWithCode(code int) {
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	s.close()
}

func (s *socket) close() { _ = s.connection.Close() }
