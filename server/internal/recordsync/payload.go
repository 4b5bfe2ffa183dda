package recordsync

import (
	"encoding/json"
	"errors"
	"reflect"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"snaglens/server/api"
)

// op is a pushed op whose payload has been parsed and trimmed. Which schema applies depends on
// whether the record exists, so validation is left to decodePayload.
type op struct {
	api.SyncOp
	schemas    openapi3.Schemas
	fields     map[string]any
	parseError error
}

var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      openapi3.NewCallbackValidator(func(value string) error { return validateTime(time.DateOnly, value) }),
	"date-time": openapi3.NewCallbackValidator(func(value string) error { return validateTime(time.RFC3339, value) }),
})

func parseOp(syncOp api.SyncOp, schemas openapi3.Schemas) *op {
	parsed := &op{SyncOp: syncOp, schemas: schemas}
	if syncOp.Op == api.OpTypeUpsert {
		parsed.parseError = parsed.parsePayload()
	}
	return parsed
}

func (o *op) parsePayload() error {
	if err := json.Unmarshal(o.Payload, &o.fields); err != nil || o.fields == nil {
		return rejectAsInvalid("payload must be a JSON object.")
	}
	wasTrimmed := false
	for field, value := range o.fields {
		text, isText := value.(string)
		if !isText {
			continue
		}
		trimmed := strings.TrimSpace(text)
		switch {
		case trimmed == "":
			return rejectAsInvalid("%s must not be blank.", field)
		case strings.ContainsRune(trimmed, 0):
			return rejectAsInvalid("%s must not contain a NUL character.", field)
		case trimmed != text:
			o.fields[field], wasTrimmed = trimmed, true
		}
	}
	if !wasTrimmed {
		return nil
	}
	var err error
	o.Payload, err = json.Marshal(o.fields)
	return err
}

// findID returns the value of a payload field, if it is a UUID.
func (o *op) findID(field string) (uuid.UUID, bool) {
	text, isText := o.fields[field].(string)
	if !isText {
		return uuid.Nil, false
	}
	id, err := uuid.Parse(text)
	return id, err == nil
}

// decodePayload validates the payload against the schema that Payload was generated from.
func decodePayload[Payload any](o *op) (Payload, error) {
	var payload Payload
	if o.parseError != nil {
		return payload, o.parseError
	}
	schema := o.schemas[reflect.TypeFor[Payload]().Name()].Value
	if err := schema.VisitJSON(o.fields, formatValidators); err != nil {
		return payload, describeSchemaError(err)
	}
	err := json.Unmarshal(o.Payload, &payload)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return payload, rejectAsInvalid("%s: value must be of type %s.", typeError.Field, typeError.Type)
	}
	if err != nil {
		return payload, rejectAsInvalid("payload: %v.", err)
	}
	return payload, nil
}

// describeSchemaError names the field and gives the innermost reason, which for a nullable field
// is nested in an allOf error.
func describeSchemaError(err error) error {
	field, reason := "payload", "value is not valid"
	for {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok {
			return rejectAsInvalid("%s: %s.", field, reason)
		}
		if path := schemaError.JSONPointer(); field == "payload" && len(path) > 0 {
			field = path[0]
		}
		reason, err = schemaError.Reason, schemaError.Origin
		if schemaError.SchemaField == "format" {
			reason = "value must be a valid " + schemaError.Schema.Format
		}
	}
}

// validateTime also rejects a UTC year that PostgreSQL or JSON cannot represent, which would
// otherwise fail every later pull.
func validateTime(layout, value string) error {
	parsed, err := time.Parse(layout, value)
	if err != nil {
		return err
	}
	if year := parsed.UTC().Year(); year < 1 || year > 9999 {
		return errors.New("year must be between 1 and 9999")
	}
	return nil
}

// normaliseTime returns value as it will be read back from PostgreSQL.
func normaliseTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

// assignOptional sets *target if the payload has the field.
func assignOptional[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

// assignNullable sets *target if the payload has the field, and clears it if the field is null.
func assignNullable[Value any](target **Value, value nullable.Nullable[Value]) {
	if value.IsNull() {
		*target = nil
	} else if value.IsSpecified() {
		*target = new(value.MustGet())
	}
}

func isTrue(flag *bool) bool { return flag != nil && *flag }

func isFalse(flag *bool) bool { return flag != nil && !*flag }
