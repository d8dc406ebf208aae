package seed

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
	"awning/internal/form"
)

type formValues = map[string]any

var displayAudit = api.FormTemplateInput{Name: "Display audit", ApproverRole: api.ApproverRoleManager, Fields: []api.FormField{
	{Key: "area", Type: api.FormFieldTypeChoice, Label: "Area", Required: true, Options: []string{"Front window", "Entrance table", "Wall shelves", "Till point"}},
	{Key: "photos", Type: api.FormFieldTypePhoto, Label: "Photos of the display", Required: true},
	{Key: "gaps", Type: api.FormFieldTypeNumber, Label: "Products missing from the plan", Required: true},
	{Key: "note", Type: api.FormFieldTypeText, Label: "Anything to fix?"},
}}

var uniformOrder = api.FormTemplateInput{Name: "Uniform order", ApproverRole: api.ApproverRoleAdmin, Fields: []api.FormField{
	{Key: "garment", Type: api.FormFieldTypeChoice, Label: "Garment", Required: true, Options: []string{"Shirt", "Apron", "Fleece"}},
	{Key: "size", Type: api.FormFieldTypeChoice, Label: "Size", Required: true, Options: []string{"XS", "S", "M", "L", "XL"}},
	{Key: "neededBy", Type: api.FormFieldTypeDate, Label: "Needed by"},
}}

var giftWrapCount = api.FormTemplateInput{Name: "Holiday gift wrap count", ApproverRole: api.ApproverRoleManager, Fields: []api.FormField{
	{Key: "rolls", Type: api.FormFieldTypeNumber, Label: "Rolls left", Required: true},
}}

func (s *seeder) seedForms() {
	admin := s.members["elin"]
	s.setAge(16 * day)
	auditID := requireValue(s.Forms.CreateTemplate(s.ctx, admin, displayAudit)).ID
	requireValue(s.Forms.PublishTemplate(s.ctx, admin, auditID, nil))
	giftWrapID := requireValue(s.Forms.CreateTemplate(s.ctx, admin, giftWrapCount)).ID
	requireValue(s.Forms.PublishTemplate(s.ctx, admin, giftWrapID, nil))
	requireValue(s.Forms.RetireTemplate(s.ctx, admin, giftWrapID))
	requireValue(s.Forms.CreateTemplate(s.ctx, admin, uniformOrder))

	s.seedClosedSubmissions()
	s.seedPendingSubmissions(auditID)
}

func (s *seeder) seedClosedSubmissions() {
	leaveID := s.submitForm(12*day, "sam", form.LeaveTemplateID, formValues{"type": "Annual leave", "dates": s.getDateRange(9, 11)})
	s.setSubmissionStatus(11*day, "sam", leaveID, api.SubmissionStatusInputStatusWithdrawn, "")

	travelID := s.submitForm(9*day, "sam", form.TravelTemplateID, formValues{
		"destination": "Head office", "purpose": "Spring range training", "dates": s.getDateRange(-11, -10), "transport": "Train", "amount": 8640,
	})
	s.setSubmissionStatus(8*day, "maya", travelID, api.SubmissionStatusInputStatusRejected, "Please add a photo of the ticket and send it again.")
	requireValue(s.Forms.MarkSubmissionSeen(s.ctx, s.members["sam"], travelID))

	leaveID = s.submitForm(3*day, "sam", form.LeaveTemplateID, formValues{"type": "Annual leave", "dates": s.getDateRange(30, 34), "note": "Felix has agreed to cover the Saturday."})
	s.setSubmissionStatus(4*time.Hour, "maya", leaveID, api.SubmissionStatusInputStatusApproved, "Enjoy the break!")

	travelID = s.submitForm(6*day, "maya", form.TravelTemplateID, formValues{
		"destination": "Harbour pop-up", "purpose": "Opening day", "dates": s.getDateRange(-7, -7), "transport": "Taxi", "amount": 3120,
		"receipts": []uuid.UUID{s.uploadIllustration("maya", illustration.SceneReceipt, 2)},
	})
	s.setSubmissionStatus(5*day, "elin", travelID, api.SubmissionStatusInputStatusApproved, "")
	requireValue(s.Forms.MarkSubmissionSeen(s.ctx, s.members["maya"], travelID))
}

func (s *seeder) seedPendingSubmissions(auditID uuid.UUID) {
	s.submitForm(26*time.Hour, "priya", form.LeaveTemplateID, formValues{"type": "Annual leave", "dates": s.getDateRange(16, 22), "note": "My sister’s wedding."})
	s.submitForm(5*time.Hour, "lena", auditID, formValues{
		"area": "Front window", "gaps": 2, "note": "The left spotlight flickers.",
		"photos": []uuid.UUID{s.uploadIllustration("lena", illustration.SceneWindow, 1), s.uploadIllustration("lena", illustration.SceneRail, 3)},
	})
	s.submitForm(50*time.Minute, "sam", form.ExpenseTemplateID, formValues{
		"purpose": "Props for the winter window", "date": s.getCalendarDate(-1),
		"items":    []api.FormLineItem{{Description: "Pine garlands", Amount: 4800}, {Description: "Fairy lights", Amount: 2350}},
		"receipts": []uuid.UUID{s.uploadIllustration("sam", illustration.SceneReceipt, 0)},
	})
}

func (s *seeder) submitForm(age time.Duration, memberKey string, templateID uuid.UUID, values formValues) uuid.UUID {
	s.setAge(age)
	input := api.SubmissionInput{ClientID: uuid.New(), TemplateID: templateID, TemplateVersion: 1}
	requireNoError(json.Unmarshal(requireValue(json.Marshal(values)), &input.Values))
	return requireValue(s.Forms.CreateSubmission(s.ctx, s.members[memberKey], input)).ID
}

func (s *seeder) setSubmissionStatus(age time.Duration, memberKey string, submissionID uuid.UUID, status api.SubmissionStatusInputStatus, note string) {
	s.setAge(age)
	requireValue(s.Forms.SetSubmissionStatus(s.ctx, s.members[memberKey], submissionID, api.SubmissionStatusInput{Status: status, ReviewNote: &note}))
}

func (s *seeder) getCalendarDate(dayOffset int) string {
	return s.now.AddDate(0, 0, dayOffset).Format(time.DateOnly)
}

func (s *seeder) getDateRange(startDayOffset, endDayOffset int) api.FormDateRange {
	return api.FormDateRange{Start: s.getCalendarDate(startDayOffset), End: s.getCalendarDate(endDayOffset)}
}
