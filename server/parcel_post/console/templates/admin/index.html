{% extends "admin/base_site.html" %}

{% block content %}
  <div class="work-queues">
    {% for queue in work_queues %}
      <a href="{{ queue.url }}" class="panel work-queue{% if queue.count %} has-work{% endif %}">
        <strong>{{ queue.count }}</strong>
        {{ queue.title }}
      </a>
    {% empty %}
      <p>Your account is in no group yet. Ask an administrator to add you to one.</p>
    {% endfor %}
  </div>
{% endblock %}
