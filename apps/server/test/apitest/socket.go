package apitest

import (
	"encoding/json"
	"strconv"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

const frameTimeout = 20 * time.Second

// Socket is a client's WebSocket. Every frame that it reads is validated against openapi.yaml.
type Socket struct {
	Connection *websocket.Conn
	server     *Server
}

// Frame is a socket frame or an item of GET /events.
type Frame struct {
	Type     string          `json:"type"`
	Sequence int64           `json:"sequence"`
	Data     json.RawMessage `json:"data"`
}

// OpenSocket connects and waits for the ready frame.
func (c *Client) OpenSocket() *Socket {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.server.http.URL, "http")+"/ws?token="+c.Token, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{Connection: connection, server: c.server}
	socket.ReadUntil("ready")
	return socket
}

// SendFrame writes one frame.
func (s *Socket) SendFrame(frameType string, data any) {
	s.server.t.Helper()
	require.NoError(s.server.t, s.Connection.WriteJSON(Object{"type": frameType, "data": data}))
}

// ReadUntil returns the frames up to and including the next one of frameType.
func (s *Socket) ReadUntil(frameType string) []Frame {
	s.server.t.Helper()
	var frames []Frame
	for len(frames) == 0 || frames[len(frames)-1].Type != frameType {
		frame, err := s.readFrame()
		require.NoError(s.server.t, err, "waiting for a %s frame", frameType)
		frames = append(frames, frame)
	}
	return frames
}

// WaitForFrame returns the data of the next frame of frameType.
func WaitForFrame[Data any](socket *Socket, frameType string) Data {
	socket.server.t.Helper()
	frames := socket.ReadUntil(frameType)
	var data Data
	require.NoError(socket.server.t, json.Unmarshal(frames[len(frames)-1].Data, &data))
	return data
}

// ReadUntilClosed returns the frames that arrive before the server closes the socket with expectedCloseCode.
func (s *Socket) ReadUntilClosed(expectedCloseCode int) []Frame {
	s.server.t.Helper()
	var frames []Frame
	for {
		frame, err := s.readFrame()
		if err != nil {
			require.True(s.server.t, websocket.IsCloseError(err, expectedCloseCode), "unexpected end of the socket: %v", err)
			return frames
		}
		frames = append(frames, frame)
	}
}

func (s *Socket) readFrame() (Frame, error) {
	require.NoError(s.server.t, s.Connection.SetReadDeadline(time.Now().Add(frameTimeout)))
	_, encodedFrame, err := s.Connection.ReadMessage()
	if err != nil {
		return Frame{}, err
	}
	var frame Frame
	require.NoError(s.server.t, s.server.Platform.Contract.DecodeSchema("ServerFrame", encodedFrame, &frame), "frame: %s", encodedFrame)
	return frame, nil
}

// ListEventData returns the data of every event of eventType that the client can read, through GET /events.
func ListEventData[Data any](client *Client, eventType string) []Data {
	t := client.server.t
	t.Helper()
	var items []Data
	for page := (api.EventPage{HasMore: true}); page.HasMore; {
		page = Decode[api.EventPage](client.Get("/events?after=" + strconv.FormatInt(page.LastSequence, 10)))
		for _, encodedEvent := range page.Items {
			var frame Frame
			require.NoError(t, json.Unmarshal(encodedEvent, &frame))
			if frame.Type == eventType {
				var data Data
				require.NoError(t, json.Unmarshal(frame.Data, &data))
				items = append(items, data)
			}
		}
	}
	return items
}
