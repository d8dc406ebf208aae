package seed

import (
	"bytes"
	_ "embed"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
)

// Both recordings were made with ffmpeg: a zoom into the rail illustration, and synthesized speech.
var (
	//go:embed media/rail.mp4
	railVideo []byte
	//go:embed media/voice-note.m4a
	voiceNote []byte
)

var voiceNoteWaveform = api.Waveform{0, 69, 45, 75, 41, 90, 73, 62, 62, 73, 38, 50, 57, 79, 45, 31, 62, 30, 100, 75, 81, 58, 49, 65, 51, 63, 19, 60, 32, 36, 64, 5, 81, 45, 86, 69, 73, 51, 83, 1}

// seedMedia adds a topic with a file, a voice note and a video.
func (s *seeder) seedMedia() {
	s.setAge(2*day + hour)
	workspaceID := requireValue(s.Chat.GetTopic(s.ctx, s.members["maya"], s.topics["Spring ideas"])).WorkspaceID
	topicID := requireValue(s.Chat.CreateTopic(s.ctx, s.members["maya"], workspaceID, api.TopicInput{Title: "Winter planogram"})).ID

	planogram := renderPDF("Winter planogram", "Rail 1: dark coats, left to right by size.", "Rail 2: knitwear, light to dark.", "Front table: red scarves.")
	s.sendAttachment(topicID, "maya", api.MessageInput{
		Kind:         api.MessageKindFile,
		Body:         new("The layout for every store, from Monday."),
		AttachmentID: new(s.uploadFile("maya", "winter-planogram.pdf", planogram)),
	})

	voiceNoteID := s.startUpload("priya", api.UploadInput{FileName: "voice-note.m4a", Waveform: &voiceNoteWaveform}, voiceNote)
	requireValue(s.Attachments.CompleteUpload(s.ctx, s.members["priya"], voiceNoteID))
	s.sendAttachment(topicID, "priya", api.MessageInput{Kind: api.MessageKindVoice, AttachmentID: &voiceNoteID})

	videoID := s.startUpload("jonas", api.UploadInput{FileName: "rail.mp4"}, railVideo)
	poster := requireValue(illustration.RenderJPEG(illustration.SceneRail, 1))
	requireNoError(s.Attachments.SetPoster(s.ctx, s.members["jonas"], videoID, bytes.NewReader(poster)))
	requireValue(s.Attachments.CompleteUpload(s.ctx, s.members["jonas"], videoID))
	lastMessage := s.sendAttachment(topicID, "jonas", api.MessageInput{Kind: api.MessageKindVideo, AttachmentID: &videoID, LocationID: new(s.locations["Riverside"])})

	for _, memberKey := range strings.Fields("maya elin jonas priya sam") {
		requireValue(s.Chat.MarkTopicRead(s.ctx, s.members[memberKey], topicID, lastMessage.Sequence))
	}
}

// sendAttachment sends input 20 minutes after the previous write.
func (s *seeder) sendAttachment(topicID uuid.UUID, memberKey string, input api.MessageInput) api.Message {
	s.clock.Advance(20 * minute)
	input.ClientID = uuid.New()
	return requireValue(s.Chat.SendMessage(s.ctx, s.members[memberKey], topicID, input))
}

// renderPDF returns one A4 page of ASCII text.
func renderPDF(title string, lines ...string) []byte {
	text := fmt.Sprintf("BT /F1 24 Tf 72 760 Td 32 TL (%s) Tj /F1 14 Tf (%s) ' ET", title, strings.Join(lines, ") ' ("))
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(text), text),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	document := []byte("%PDF-1.4\n")
	crossReferences := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences += fmt.Sprintf("%010d 00000 n \n", len(document))
		document = fmt.Appendf(document, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(document, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, len(document))
}
