{{/* A form's script sends it. With method="dialog" the browser itself never does. */}}

{{define "field"}}
{{- $id := print .FormID "-" .Name}}
<div class="field">
  <label for="{{$id}}">{{.Label}}{{if not .RequiredMessage}} (optional){{end}}</label>
  {{- if .Placeholder}}
  <textarea id="{{$id}}" name="{{.Name}}" rows="3" dir="auto" placeholder="{{.Placeholder}}" aria-describedby="{{$id}}-error" data-max-length="{{getLimit .Limit}}" {{with .RequiredMessage}}required data-required-message="{{.}}"{{end}}></textarea>
  {{- else}}
  <input id="{{$id}}" name="{{.Name}}" type="{{or .Type "text"}}" dir="auto" autocomplete="{{.Autocomplete}}" aria-describedby="{{$id}}-error" data-max-length="{{getLimit .Limit}}" {{with .RequiredMessage}}required data-required-message="{{.}}"{{end}}>
  {{- end}}
  <p class="error" id="{{$id}}-error"></p>
</div>
{{end}}

{{define "nameField"}}
{{template "field" buildArguments "FormID" . "Name" "name" "Label" "Your name" "Limit" "name" "Autocomplete" "name" "RequiredMessage" "Enter your name."}}
{{end}}

{{define "formError"}}
<p class="error form-error" role="alert"></p>
<noscript><p class="error">Turn on JavaScript in your browser to send this.</p></noscript>
{{end}}

{{define "commentForm"}}
{{- if .Page.IsArchived}}
<p class="hint">Comments are closed because this project has been archived.</p>
{{- else}}
{{- $id := print "comment-" (or .PinID "gallery")}}
<form class="form comment-form" id="{{$id}}" method="dialog" novalidate data-url="{{.Page.Navigation.BasePath}}/comments" {{with .PinID}}data-pin-id="{{.}}"{{end}}>
  {{template "nameField" $id}}
  {{template "field" buildArguments "FormID" $id "Name" "text" "Label" "Comment" "Limit" "text" "Placeholder" "Add a comment" "RequiredMessage" "Write a comment first."}}
  {{template "formError"}}
  <button class="button button-primary button-large">Post comment</button>
</form>
{{- end}}
{{end}}

{{define "fixReportSheet"}}
{{- $id := print "fix-" .Snag.ID}}
<dialog class="sheet" id="{{$id}}" aria-labelledby="{{$id}}-title">
  {{template "sheetHeader" buildArguments "ID" $id "Title" "Mark as fixed"}}
  <p class="sheet-subject">{{template "markerIcon" .Snag}}<span><b>{{.Snag.SnagReference}}</b> · <bdi>{{.Snag.Label}}</bdi></span></p>
  <form class="form fix-report-form" id="{{$id}}-form" method="dialog" novalidate data-url="{{.Page.Navigation.BasePath}}/pins/{{.Snag.ID}}/fix-reports" data-pin-id="{{.Snag.ID}}">
    {{template "nameField" $id}}
    <div class="field">
      <label class="photo-picker">
        <input class="visually-hidden" id="{{$id}}-photo" name="photo" type="file" accept="image/jpeg,image/png,image/webp" aria-describedby="{{$id}}-photo-error" data-max-bytes="{{getLimit "fixPhotoBytes"}}">
        <span class="photo-picker-preview">{{template "icon" "camera"}}</span>
        <span><b>Photo of the fix</b> <span class="secondary">Optional, but it speeds up the check</span></span>
      </label>
      <button class="text-button" type="button" data-removes-photo hidden>Remove photo</button>
      <p class="error" id="{{$id}}-photo-error"></p>
    </div>
    {{template "field" buildArguments "FormID" $id "Name" "text" "Label" "What you did" "Limit" "text" "Placeholder" "For example, both hinges replaced"}}
    {{template "formError"}}
    <button class="button button-success button-large">{{template "icon" "check"}}Send for checking</button>
  </form>
</dialog>
{{end}}
